import { pickChangedFields } from '../../../../src/domain/input/changedFields';

test('returns a field that was cleared', () => {
  expect(pickChangedFields({ name: 'Ann', note: 'x' }, { name: 'Ann', note: '' })).toStrictEqual({
    note: '',
  });
});

test('omits a nested field with equal contents', () => {
  expect(pickChangedFields({ date: { day: '1' } }, { date: { day: '1' } })).toStrictEqual({});
});
