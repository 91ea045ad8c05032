import { type ComponentRef, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button, QueryPlaceholder, Screen, StaleNotice } from '../../components';
import { type Agenda, type AgendaItem, useAgenda } from '../../lib/api/agenda';
import type { QueryState } from '../../lib/api/queryState';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AgendaItemList } from '../agenda/AgendaItemList';
import { AgendaItemSheet } from '../agenda/AgendaItemSheet';
import { useItemControls } from '../agenda/useItemControls';

function OrderList({ agenda, query }: { agenda: Agenda; query: QueryState<Agenda> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const controls = useItemControls(agenda);
  const scrollRef = useAnimatedRef<ComponentRef<typeof ScrollView>>();
  const [openItem, setOpenItem] = useState<AgendaItem | null>(null);

  return (
    <Screen
      scrollRef={scrollRef}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <StaleNotice query={query} />
      <AgendaItemList
        agenda={agenda}
        controls={controls}
        scrollRef={scrollRef}
        onOpenItem={(item) => controls.canEdit(item) && setOpenItem(item)}
      />
      {openItem && <AgendaItemSheet agenda={agenda} item={openItem} onClose={() => setOpenItem(null)} />}
    </Screen>
  );
}

/** The programme as an ordinary agenda, with start times and drag handles. */
export function ProgrammeOrderScreen({ route }: ScreenProps<'ProgrammeOrder'>): ReactElement {
  const query = useAgenda(route.params.meetingId, { isPolling: true });
  if (!query.data)
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  return <OrderList agenda={query.data} query={query} />;
}
