import { createMemoryDiary } from '../../../../dev/memory/memoryDiary';
import { deleteQuestion, saveQuestion } from '../../../../src/services/commands/questionCommands';

async function createDiary(texts) {
  const { context } = await createMemoryDiary({ now: '2026-05-20T12:00Z' });
  for (const text of texts) await saveQuestion(context, { text });
  const listQuestions = () => context.repository.store.getState().doctorQuestions;
  return {
    context,
    firstId: listQuestions()[0]?.id,
    listTexts: () => listQuestions().map(({ text }) => text),
  };
}

test('questions are trimmed and keep their order of entry', async () => {
  const { listTexts } = await createDiary([' Why? ', 'How?\n']);
  expect(listTexts()).toEqual(['Why?', 'How?']);
});

test('an edit keeps the position of its question, even in a full list', async () => {
  const { context, firstId, listTexts } = await createDiary([...'abcdef']);
  await saveQuestion(context, { text: 'z' }, firstId);
  expect(listTexts()).toEqual([...'zbcdef']);
});

test('a seventh question is refused', async () => {
  const { context } = await createDiary([...'abcdef']);
  expect((await saveQuestion(context, { text: 'g' })).refusal.code).toBe('limit-reached');
});

test.each([
  ['Type your question.', '\u3000 '],
  ['This is 201 characters long. Please shorten it to 200.', 'a'.repeat(201)],
])('invalid text is refused with "%s"', async (expectedMessage, text) => {
  const { context } = await createDiary([]);
  expect((await saveQuestion(context, { text })).refusal.fieldErrors).toEqual({
    text: expectedMessage,
  });
});

test('a deleted question leaves the list', async () => {
  const { context, firstId, listTexts } = await createDiary(['a', 'b']);
  await deleteQuestion(context, firstId);
  expect(listTexts()).toEqual(['b']);
});

test('an edit of a question that was deleted meanwhile is kept as a new question', async () => {
  const { context, firstId, listTexts } = await createDiary(['a', 'b']);
  await deleteQuestion(context, firstId);
  await saveQuestion(context, { text: 'c' }, firstId);
  expect(listTexts()).toEqual(['b', 'c']);
});
