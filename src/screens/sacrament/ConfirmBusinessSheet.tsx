import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CheckRow,
  DateField,
  FormGroup,
  MemberField,
  RowGroup,
  Section,
  Sheet,
  Text,
  useSnackbar,
} from '../../components';
import { useActionItemMutations } from '../../lib/api/actionItems';
import { useCurrentMember } from '../../lib/api/me';
import { useProgrammeActions } from '../../lib/api/programmes';
import type { Calling } from '../../lib/callings/steps';
import type { BusinessItem } from '../../lib/callings/wardBusiness';
import { addDays } from '../../lib/dates';
import { useToday } from '../../lib/useToday';
import { getProgrammeDate, type Programme } from '../../lib/sacrament/programme';
import { useServices } from '../../lib/services/ServicesContext';

interface ConfirmBusinessSheetProps {
  programme: Programme;
  /** The items that are not announced yet. */
  items: readonly BusinessItem[];
  onClose: () => void;
}

/** Advances what was announced, then offers a "set apart" action item for each sustained calling. */
export function ConfirmBusinessSheet({ programme, items, onClose }: ConfirmBusinessSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showMessage } = useSnackbar();
  const { member, timeZone } = useCurrentMember();
  const { confirmBusiness } = useProgrammeActions();
  const { createItem } = useActionItemMutations();
  const today = useToday();
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const [sustained, setSustained] = useState<Calling[] | null>(null);
  const [assigneeId, setAssigneeId] = useState(member.id);
  const [dueDate, setDueDate] = useState<string | null>(addDays(today, 7));
  const { meetingId } = programme;
  const isChecked = ({ id }: Calling) => !uncheckedIds.includes(id);
  const checkedItems = items.filter(({ calling }) => isChecked(calling));

  function confirmItems() {
    const meetingDate = getProgrammeDate(programme, timeZone);
    confirmBusiness(meetingId, checkedItems, meetingDate < today ? meetingDate : today);
    haptics.confirm();
    const callings = checkedItems.filter(({ action }) => action === 'sustain').map(({ calling }) => calling);
    if (callings.length > 0) setSustained(callings);
    else onClose();
  }

  function addActionItems(callings: Calling[]) {
    for (const { position } of callings) {
      // The title has no name, because a copied name would survive the person's account deletion.
      createItem({ title: t('sacrament.setApart.itemTitle', { position }), assigneeId, dueDate }, meetingId);
    }
    onClose();
    showMessage(t('sacrament.setApart.added', { count: callings.length }));
  }

  const renderCheckRow = (calling: Calling) => (
    <CheckRow
      key={calling.id}
      overline={calling.position}
      title={calling.memberName}
      isChecked={isChecked(calling)}
      onChange={(value) =>
        setUncheckedIds(
          value ? uncheckedIds.filter((id) => id !== calling.id) : [...uncheckedIds, calling.id],
        )
      }
    />
  );

  if (sustained) {
    const callings = sustained.filter(isChecked);
    return (
      <Sheet
        title={t('sacrament.setApart.title')}
        onClose={onClose}
        footer={
          <>
            <Button
              label={t('sacrament.setApart.add', { count: callings.length })}
              isDisabled={callings.length === 0}
              onPress={() => addActionItems(callings)}
            />
            <Button label={t('sacrament.setApart.skip')} variant="text" onPress={onClose} />
          </>
        }
      >
        <Text variant="secondary">{t('sacrament.setApart.message')}</Text>
        <RowGroup>{sustained.map(renderCheckRow)}</RowGroup>
        <FormGroup>
          <MemberField
            label={t('sacrament.setApart.assignee')}
            value={assigneeId}
            onChange={(id) => setAssigneeId(id ?? member.id)}
          />
          <DateField
            label={t('sacrament.setApart.dueDate')}
            value={dueDate}
            minimumDate={today}
            isClearable
            onChange={setDueDate}
          />
        </FormGroup>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('sacrament.business.confirmTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('sacrament.business.confirmCount', { count: checkedItems.length })}
          isDisabled={checkedItems.length === 0}
          onPress={confirmItems}
        />
      }
    >
      <Text variant="secondary">{t('sacrament.business.confirmMessage')}</Text>
      {(['release', 'sustain'] as const).map((action) => {
        const rows = items
          .filter((item) => item.action === action)
          .map(({ calling }) => renderCheckRow(calling));
        return (
          rows.length > 0 && (
            <Section key={action} title={t(`sacrament.business.${action}`)}>
              <RowGroup>{rows}</RowGroup>
            </Section>
          )
        );
      })}
    </Sheet>
  );
}
