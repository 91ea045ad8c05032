import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '../../components';
import { MAX_LENGTH } from '../../lib/api/limits';
import { useServices } from '../../lib/services/ServicesContext';

interface CommentSheetProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  requiredMessage?: string;
  initialText?: string;
  isDestructive?: boolean;
  onSubmit: (text: string) => void;
  onClose: () => void;
  /** Shown below the field. */
  children?: ReactNode;
}

/** Takes the text of a comment, or the reason for cancelling. */
export function CommentSheet({
  title,
  fieldLabel,
  submitLabel,
  requiredMessage,
  initialText = '',
  isDestructive = false,
  onSubmit,
  onClose,
  children,
}: CommentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const trimmedText = text.trim();

  function submitText() {
    setIsSubmitted(true);
    if (!trimmedText) return;
    onSubmit(trimmedText);
    haptics.confirm();
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={trimmedText !== initialText}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={submitText}
        />
      }
    >
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        maxLength={MAX_LENGTH.comment}
        multiline
        autoFocus
        hint={t('actions.comments.audience')}
        error={isSubmitted && !trimmedText ? (requiredMessage ?? t('actions.comments.required')) : null}
      />
      {children}
    </Sheet>
  );
}
