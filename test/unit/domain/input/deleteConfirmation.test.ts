import { isDeleteConfirmation } from '../../../../src/domain/input/deleteConfirmation';

test.each([
  'DELETE',
  'delete',
  ' Delete ',
  'Delete.',
  'D E L E T E',
  'ＤＥＬＥＴＥ',
  '\u3000ｄｅｌｅｔｅ\n',
  '\u200BDELETE',
])('accepts %j', (text) => {
  expect(isDeleteConfirmation(text)).toBe(true);
});

test.each(['', ' ', 'DELET', 'DELETED', 'do not delete', 'delete?'])('rejects %j', (text) => {
  expect(isDeleteConfirmation(text)).toBe(false);
});
