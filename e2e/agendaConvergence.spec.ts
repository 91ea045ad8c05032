import { randomUUID } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import type { Mutation } from '../src/lib/api/endpoints';
import { createApi } from './support/devApi';
import { expect, test } from './support/fixtures';
import { createMeeting } from './support/meetings';
import { type Delivery, SimulatedPhone } from './support/SimulatedPhone';

const SEED = 20270110;
const RUN_COUNT = 15;
const PHONE_COUNT = 3;

const deliveryArbitrary = fc.constantFrom<Delivery>('delivered', 'duplicated', 'requestLost', 'responseLost');
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  action: fc.constantFrom(
    'add',
    'add',
    'notes',
    'minutes',
    'move',
    'move',
    'delete',
    'undo',
    'send',
    'send',
    'poll',
    'restart',
  ),
  itemChoice: fc.nat(20),
  anchorChoice: fc.nat(20),
  deliveries: fc.array(deliveryArbitrary, { minLength: 1, maxLength: 5 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function performStep(phone: SimulatedPhone, step: Step, stepIndex: number) {
  const { action, itemChoice, anchorChoice, deliveries } = step;
  const { meeting, items } = phone.getAgenda();
  const editableItems = items.filter(({ createdBy }) => phone.isLeader || createdBy === phone.login.memberId);
  const item = editableItems[itemChoice % editableItems.length];

  if (action === 'send') return phone.sendEdits(deliveries);
  if (action === 'poll') return phone.pollAgenda();
  if (action === 'restart') return phone.restart();
  if (action === 'undo') return phone.undoDeletion();
  if (action === 'add' || !item) {
    const body = { id: randomUUID(), meetingId: meeting.id, title: `Item ${stepIndex}` };
    return phone.enqueue({ endpoint: 'POST /agenda-items', body });
  }
  const path = { item_id: item.id };
  if (action === 'delete') return phone.deleteItem(item);
  if (action === 'move') {
    const anchorIds = [null, ...items.filter((other) => other !== item).map(({ id }) => id)];
    const body = { afterItemId: anchorIds[anchorChoice % anchorIds.length] ?? null };
    return phone.enqueue({ endpoint: 'POST /agenda-items/{item_id}/move', path, body });
  }
  const body = action === 'notes' ? { notes: `Notes ${stepIndex}` } : { minutes: stepIndex + 1 };
  phone.enqueue({ endpoint: 'PATCH /agenda-items/{item_id}', path, body });
}

/** The specification: each accepted edit applies once, in order of first arrival, to the fields it carries. */
function computeExpectedItems(acceptedMutations: Iterable<Mutation>) {
  const rows: { id: string; title: string; notes: string; minutes: number; isDeleted: boolean }[] = [];
  const findIndex = (itemId: string | null) => rows.findIndex(({ id }) => id === itemId);
  for (const mutation of acceptedMutations) {
    switch (mutation.endpoint) {
      case 'POST /agenda-items': {
        const { id, title } = mutation.body;
        const index = rows.findLastIndex(({ isDeleted }) => !isDeleted) + 1;
        rows.splice(index, 0, { id, title, notes: '', minutes: 5, isDeleted: false });
        break;
      }
      case 'PATCH /agenda-items/{item_id}':
        Object.assign(rows[findIndex(mutation.path.item_id)]!, mutation.body);
        break;
      case 'POST /agenda-items/{item_id}/move': {
        const movedRows = rows.splice(findIndex(mutation.path.item_id), 1);
        rows.splice(findIndex(mutation.body.afterItemId) + 1, 0, ...movedRows);
        break;
      }
      case 'DELETE /agenda-items/{item_id}':
      case 'POST /agenda-items/{item_id}/restore':
        rows[findIndex(mutation.path.item_id)]!.isDeleted = mutation.endpoint.startsWith('DELETE');
    }
  }
  return rows.filter(({ isDeleted }) => !isDeleted).map(({ isDeleted, ...fields }) => fields);
}

test('offline edits from several phones converge, with no item lost or doubled', async ({ ward }) => {
  test.slow();
  // The queues send only when a step tells them to.
  onlineManager.setOnline(false);
  const { bishop, president, councilMember } = ward.people;

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }),
    async (steps) => {
      const meetingId = await createMeeting(createApi(bishop), ward.seriesIds.council);
      const acceptedMutations = new Map<string, Mutation>();
      const phones = await Promise.all(
        [bishop, president, councilMember].map((login) =>
          SimulatedPhone.open({ login, isLeader: login !== councilMember, meetingId, acceptedMutations }),
        ),
      );

      for (const [stepIndex, step] of steps.entries()) {
        const phone = phones[step.phoneIndex]!;
        await performStep(phone, step, stepIndex);
        const itemIds = phone.getAgenda().items.map(({ id }) => id);
        expect(itemIds).toEqual([...new Set(itemIds)]);
      }
      for (const phone of phones) await phone.sendEdits(Array(steps.length).fill('delivered'));

      const refusals = phones.flatMap((phone) => phone.listRefusals());
      const editCount = phones.reduce((total, phone) => total + phone.editCount, 0);
      expect(refusals.filter(({ errorCode }) => errorCode !== 'agenda_item_deleted')).toEqual([]);
      expect(acceptedMutations.size + refusals.length).toBe(editCount);
      for (const phone of phones) {
        await phone.pollAgenda();
        expect(phone.getAgenda().items).toMatchObject(computeExpectedItems(acceptedMutations.values()));
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
