import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../lib/services/ServicesContext';
import type { PaperSize } from '../lib/services/types';
import { Button } from './Button';
import { Notice } from './Notice';
import { Section } from './Section';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'PR', 'SV', 'VE'];

interface PrintSheetProps {
  title: string;
  /** Without the extension. */
  fileName: string;
  renderHtml: () => string;
  onClose: () => void;
  children?: ReactNode;
}

/** Prints a document or shares it as a PDF, on Letter or A4 paper. It works offline. */
export function PrintSheet({
  title,
  fileName,
  renderHtml,
  onClose,
  children,
}: PrintSheetProps): ReactElement {
  const { t } = useTranslation();
  const { printing } = useServices();
  const [paperSize, setPaperSize] = useState<PaperSize>(() =>
    LETTER_REGIONS.includes(getLocales()[0]?.regionCode ?? 'US') ? 'letter' : 'a4',
  );
  const output = useMutation({
    networkMode: 'always',
    mutationFn: (action: 'print' | 'share') =>
      action === 'print'
        ? printing.printHtml(renderHtml(), paperSize)
        : printing.sharePdf({ html: renderHtml(), fileName: `${fileName}.pdf`, paperSize }),
    onSuccess: () => onClose(),
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={(['share', 'print'] as const).map((action) => (
        <Button
          key={action}
          label={t(`common.printing.${action}`)}
          icon={`${action}-outline`}
          variant={action === 'share' ? 'primary' : 'secondary'}
          isPending={output.isPending && output.variables === action}
          onPress={() => output.mutate(action)}
        />
      ))}
    >
      {children}
      <Section title={t('common.printing.paperSize')}>
        <SegmentedControl
          label={t('common.printing.paperSize')}
          options={[
            { value: 'letter', label: t('common.printing.letter') },
            { value: 'a4', label: t('common.printing.a4') },
          ]}
          value={paperSize}
          onChange={setPaperSize}
        />
      </Section>
      {output.isError && <Notice tint="danger" message={t('common.printing.failed')} />}
    </Sheet>
  );
}
