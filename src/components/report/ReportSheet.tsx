import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useReportForm } from '@/hooks/reports/useReportForm';
import { useHasBeenOpened } from '@/hooks/useHasBeenOpened';
import type { ReportTarget } from '@/services/reports';

import { ReportForm } from './ReportForm';

interface ReportSheetProps {
  /** The sheet is open while this is set. */
  target: ReportTarget | null;
  onClose: () => void;
}

export function ReportSheet(props: ReportSheetProps) {
  return useHasBeenOpened(props.target !== null) && <ReportFormSheet {...props} />;
}

/** Holds the form's state, because a sheet's content unmounts while another screen covers it. */
function ReportFormSheet({ target, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const form = useReportForm(onClose);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <Sheet
      isOpen={target !== null}
      onClose={form.hasDetails ? () => setIsConfirmingDiscard(true) : onClose}
      onDismiss={form.resetForm}
      isSwipeDisabled={form.hasDetails}
      title={target ? t(`reports.titles.${target.type}`) : undefined}
    >
      {target && <ReportForm target={target} form={form} />}
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        title={t('reports.discardTitle')}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </Sheet>
  );
}
