import { i18n } from '../../locales';
import { useEnqueueMutation } from '../offline/hooks';
import { useServices } from '../services/ServicesContext';
import type { Mutation, Schemas } from './endpoints';
import type { QueryState } from './queryState';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export type Hymn = Schemas['HymnRead'];
export type HymnFields = Pick<Hymn, 'number' | 'title' | 'isSacramentHymn'>;

function applyHymnMutation(hymns: Hymn[], mutation: Mutation): Hymn[] {
  switch (mutation.endpoint) {
    case 'POST /hymns':
      if (hymns.some(({ id }) => id === mutation.body.id)) return hymns;
      return [
        ...hymns,
        { number: null, isSacramentHymn: false, lastDate: null, nextDate: null, ...mutation.body },
      ];
    case 'PATCH /hymns/{hymn_id}':
      return hymns.map((hymn) => (hymn.id === mutation.path.hymn_id ? { ...hymn, ...mutation.body } : hymn));
    case 'DELETE /hymns/{hymn_id}':
      return hymns.filter(({ id }) => id !== mutation.path.hymn_id);
    default:
      return hymns;
  }
}

export function useHymns(): QueryState<Hymn[]> {
  return useApiQuery('GET /hymns', {}, { applyMutation: applyHymnMutation });
}

export function useImportHymns(): ApiMutation<'POST /hymns/import'> {
  return useApiMutation('POST /hymns/import');
}

interface HymnActions {
  createHymn: (fields: HymnFields) => void;
  updateHymn: (hymnId: string, fields: HymnFields) => void;
  deleteHymn: (hymn: Hymn) => void;
}

export function useHymnActions(): HymnActions {
  const { ids } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const enqueueChange = (text: string, mutation: Mutation) =>
    enqueueMutation(mutation, { label: i18n.t('sacrament.sync.hymns'), text });

  return {
    createHymn: (fields) =>
      enqueueChange(fields.title, { endpoint: 'POST /hymns', body: { id: ids.createUuid(), ...fields } }),
    updateHymn: (hymn_id, body) =>
      enqueueChange(body.title, { endpoint: 'PATCH /hymns/{hymn_id}', path: { hymn_id }, body }),
    deleteHymn: ({ id, title }) =>
      enqueueChange(title, { endpoint: 'DELETE /hymns/{hymn_id}', path: { hymn_id: id } }),
  };
}
