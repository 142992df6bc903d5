import { html } from '../../../../src/services/print/html';

test('interpolated text is escaped', () => {
  expect(html`<b>${'<i a="b">&'}</b>`.markup).toBe('<b>&lt;i a=&quot;b&quot;&gt;&amp;</b>');
});

test('nested templates are escaped once', () => {
  const items = ['<', '>'].map((text) => html`<i>${text}</i>`);
  expect(html`<b>${items}</b>`.markup).toBe('<b><i>&lt;</i><i>&gt;</i></b>');
});

test('false and null render nothing, and zero renders', () => {
  expect(html`<b>${false}${null}${0}</b>`.markup).toBe('<b>0</b>');
});
