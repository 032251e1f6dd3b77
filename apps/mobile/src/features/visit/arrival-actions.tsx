import type { MissedVisitReport, Store } from '@field-visit/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitDetail } from '@/data/plan';
import { useAction } from '@/data/use-action';
import { useServices } from '@/services/context';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow } from '@/ui/button';
import { MissedVisitSheet } from './missed-visit-sheet';

/** In the notation that maps apps accept, whatever the user's language. */
export function formatCoordinates({ lat, lng }: Store): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

interface ArrivalActionsProps {
  detail: VisitDetail;
  report: MissedVisitReport | undefined;
}

/** Directions and "Can't visit", for a visit that has not started. */
export function ArrivalActions({ detail, report }: ArrivalActionsProps) {
  const { t } = useTranslation();
  const directions = useAction(useServices().openDirections);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { store } = detail;
  return (
    <>
      {directions.error && (
        <Banner
          tone="warning"
          icon={MapPinOff}
          title={t('visit.directionsFailedTitle')}
          message={t('visit.directionsFailedMessage', { coordinates: formatCoordinates(store) })}
        />
      )}
      <ButtonRow>
        <Button
          variant="tonal"
          isCompact
          icon={Navigation}
          label={t('visit.directions')}
          onPress={() => directions.run({ lat: store.lat, lng: store.lng })}
        />
        <Button
          variant="tonal"
          isCompact
          icon={CalendarX}
          label={t(report ? 'missedVisit.change' : 'missedVisit.open')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      <MissedVisitSheet
        detail={detail}
        report={report}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
