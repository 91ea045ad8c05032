import type { ReactElement } from 'react';

import { useCurrentMember } from '../../lib/api/me';
import type { PartChanges } from '../../lib/api/programmes';
import { getPartRule, type Part } from '../../lib/sacrament/programme';
import { HymnPickerSheet } from './HymnPickerSheet';
import { getPartLabel } from './labels';
import { PersonPickerSheet } from './PersonPickerSheet';

interface PartPickerProps {
  part: Part;
  onChange: (changes: PartChanges) => void;
  onClose: () => void;
}

/** Picks the person or the hymn of `part`. */
export function PartPicker({ part, onChange, onClose }: PartPickerProps): ReactElement {
  const title = getPartLabel(part, useCurrentMember().organization.unitType);
  const { person } = getPartRule(part);

  return person ? (
    <PersonPickerSheet
      title={title}
      activity={person}
      onSelect={(memberId) => onChange({ memberId, invitation: null })}
      onClose={onClose}
    />
  ) : (
    <HymnPickerSheet
      title={title}
      isForSacrament={part.kind === 'sacramentHymn'}
      onSelect={({ number, title: hymnTitle }) => onChange({ hymnNumber: number, hymnTitle })}
      onClose={onClose}
    />
  );
}
