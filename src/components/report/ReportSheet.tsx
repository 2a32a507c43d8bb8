import { useTranslation } from 'react-i18next';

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
  return (
    <Sheet
      isOpen={target !== null}
      onClose={onClose}
      title={target ? t(`reports.titles.${target.type}`) : undefined}
    >
      {target && <ReportForm target={target} onSent={onClose} />}
    </Sheet>
  );
}
