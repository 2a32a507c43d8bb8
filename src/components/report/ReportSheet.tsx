import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Sheet } from '@/components/ui/Sheet';
import type { ReportTarget } from '@/services/reports';

import { ReportForm } from './ReportForm';

interface ReportSheetProps {
  /** The sheet is open while this is set. */
  target: ReportTarget | null;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const [hasDetails, setHasDetails] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <Sheet
      isOpen={target !== null}
      onClose={hasDetails ? () => setIsConfirmingDiscard(true) : onClose}
      isSwipeDisabled={hasDetails}
      title={target ? t(`reports.titles.${target.type}`) : undefined}
    >
      {target && <ReportForm target={target} onHasDetailsChange={setHasDetails} onSent={onClose} />}
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        title={t('reports.discardTitle')}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </Sheet>
  );
}
