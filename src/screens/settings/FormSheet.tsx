import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Sheet } from '../../components';

interface FormSheetProps {
  title: string;
  submitLabel?: string;
  mutation: { error: unknown; isPending: boolean };
  hasUnsavedChanges?: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose button sends one request, and shows its error beside the button. */
export function FormSheet({ submitLabel, mutation, onSubmit, ...sheetProps }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button label={submitLabel ?? t('common.save')} isPending={mutation.isPending} onPress={onSubmit} />
        </>
      }
    />
  );
}
