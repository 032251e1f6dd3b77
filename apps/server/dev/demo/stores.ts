import { offsetCoordinates } from '@field-visit/domain';
import { deriveDemoId } from './ids';

const CHAINS = ['Alba', 'Súper Nopal', 'Bodega Faro', 'Colibrí'];
const RADII_M = [150, 150, 150, 200, 100];

const DISTRICTS = [
  { name: 'Roma Norte', street: 'Av. Álvaro Obregón', lat: 19.4178, lng: -99.1602 },
  { name: 'Condesa', street: 'Av. Tamaulipas', lat: 19.4108, lng: -99.1741 },
  { name: 'Narvarte', street: 'Av. Cuauhtémoc', lat: 19.3941, lng: -99.1557 },
  { name: 'Del Valle', street: 'Av. Coyoacán', lat: 19.3807, lng: -99.1679 },
  { name: 'Portales', street: 'Calz. de Tlalpan', lat: 19.3697, lng: -99.1435 },
  { name: 'Xoco', street: 'Av. México Coyoacán', lat: 19.3604, lng: -99.1641 },
  { name: 'Mixcoac', street: 'Av. Revolución', lat: 19.3759, lng: -99.1873 },
  { name: 'Nápoles', street: 'Calle Dakota', lat: 19.3928, lng: -99.1762 },
  { name: 'Escandón', street: 'Av. Patriotismo', lat: 19.4016, lng: -99.1803 },
  { name: 'Juárez', street: 'Calle Liverpool', lat: 19.4262, lng: -99.1611 },
];

/** Forty invented stores. Consecutive stores are in neighbouring districts. */
export const DEMO_STORES = CHAINS.flatMap((_, roundIndex) =>
  DISTRICTS.map((district, districtIndex) => {
    const chain = CHAINS[(roundIndex + districtIndex) % CHAINS.length];
    const name = `${chain} ${district.name}`;
    return {
      id: deriveDemoId(name),
      name,
      chain,
      address: `${district.street} ${95 + 137 * roundIndex + 56 * districtIndex}`,
      ...offsetCoordinates(district, 310 * roundIndex, -220 * roundIndex),
      radiusM: RADII_M[districtIndex % RADII_M.length],
    };
  }),
);
