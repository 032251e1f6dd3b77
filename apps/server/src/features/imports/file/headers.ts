import {
  IMPORT_FIELDS,
  normalizeSearchText,
  type ImportField,
  type ImportKind,
} from '@field-visit/domain';

type Aliases<Kind extends ImportKind> = Record<(typeof IMPORT_FIELDS)[Kind][number], string>;

/** English, Spanish and Portuguese headers, separated by commas. An earlier one is preferred. */
const HEADER_ALIASES: { [Kind in ImportKind]: Aliases<Kind> } = {
  stores: {
    name: `store name, nombre tienda, nombre sucursal, nombre pdv, nombre punto venta, nome loja,
      nome pdv, name, nombre, nome, nome fantasia, store, tienda, loja, sucursal, filial,
      punto venta, ponto venda, pdv, outlet, outlet name, establecimiento, estabelecimento`,
    address: `address, store address, street address, full address, direccion, domicilio, endereco,
      morada, street addr, address 1, street, calle, logradouro, rua`,
    lat: 'latitude, latitud, lat',
    lng: 'longitude, longitud, lng, lon, long',
    coordinates: 'coordinates, coordenadas, lat lng, lat lon, lat long, latitude longitude, gps',
    code: `store code, codigo tienda, codigo sucursal, codigo pdv, codigo loja, cod loja, code,
      codigo, cod, store id, id tienda, id loja, store number, store num, store no, numero tienda,
      no tienda, numero loja, clave, determinante, id`,
    chain: 'chain, cadena, rede, retailer, banner, bandeira',
    radiusM: 'radius, radius m, check in radius, radio, radio m, raio, raio m',
    promoter: 'promoter, promotor, promotora, merchandiser, mercaderista, repositor',
    weekdays: `weekdays, weekday, visit days, visit day, dias semana, dia semana, dias visita,
      dia visita, days, dias`,
    plannedTime: 'planned time, visit time, hora visita, time, hora',
    intervalWeeks: `interval weeks, every weeks, interval, intervalo, frequency, frecuencia,
      frequencia`,
    surveys: 'surveys, survey, encuestas, encuesta, pesquisas, pesquisa',
  },
  products: {
    name: `product name, nombre producto, nome produto, name, nombre, nome, product, producto,
      produto, description, descripcion, descricao, item, articulo`,
    code: `product code, codigo producto, codigo produto, sku, code, codigo, cod, item code, clave,
      referencia`,
    barcode: 'barcode, codigo barras, cod barras, ean, ean 13, gtin, upc',
    brand: 'brand, marca',
  },
  users: {
    username: 'username, nombre usuario, nome usuario, usuario, user, login',
    fullName: 'full name, nombre completo, nome completo, name, nombre, nome',
    role: 'role, rol, perfil, funcao, cargo, puesto',
    supervisor: 'supervisor, supervisora',
    email: 'email, email address, correo, correo electronico',
  },
};

/** Drops case, accents, punctuation, a unit in brackets and the "de la" of "Nombre de la tienda". */
function normalizeHeader(header: string): string {
  return normalizeSearchText(header)
    .replace(/\([^()]*\)/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(de|del|la|da|do)\b| /g, '');
}

export interface HeaderMatch {
  field: ImportField;
  /** The alias's index. A lower rank is preferred. */
  rank: number;
}

export type HeaderMatcher = (header: string) => HeaderMatch | undefined;

export function createHeaderMatcher(kind: ImportKind): HeaderMatcher {
  const aliases: Partial<Record<ImportField, string>> = HEADER_ALIASES[kind];
  const matches = new Map<string, HeaderMatch>();
  for (const field of IMPORT_FIELDS[kind]) {
    aliases[field]
      ?.split(',')
      .forEach((alias, rank) => matches.set(normalizeHeader(alias), { field, rank }));
  }
  return (header) => matches.get(normalizeHeader(header));
}

/** How many fields `cells` name. One match alone could be a title or a value, so it counts as 0. */
export function scoreHeaderRow(cells: string[], matchHeader: HeaderMatcher): number {
  const fieldCount = new Set(cells.flatMap((cell) => matchHeader(cell)?.field ?? [])).size;
  return fieldCount > 1 ? fieldCount : 0;
}
