import assert from 'node:assert/strict';
import { test } from 'node:test';
import { orderPupilAssignments } from './assignments.js';

const orderIds = (assignments) =>
  orderPupilAssignments(assignments, '2026-03-10').map(({ id }) => id);

test('today’s assignment precedes later and overdue ones', () => {
  const assignments = [
    { id: 'later', dueDate: '2026-03-17' },
    { id: 'overdue', dueDate: '2026-03-09' },
    { id: 'today', dueDate: '2026-03-10' },
  ];
  assert.deepEqual(orderIds(assignments), ['today', 'later', 'overdue']);
});

test('a finished assignment leaves the home after its due date', () => {
  assert.deepEqual(orderIds([{ id: 'old', dueDate: '2026-03-09', isDone: true }]), []);
});
