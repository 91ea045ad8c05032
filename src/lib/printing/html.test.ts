import { html } from './html';

test('text is escaped', () => {
  expect(html`<p>${'<b>"A" & B'}</p>`.markup).toBe('<p>&#60;b&#62;&#34;A&#34; &#38; B</p>');
});

test('nested templates are inserted as markup', () => {
  expect(html`${['a', 'b'].map((text) => html`<i>${text}</i>`)}`.markup).toBe('<i>a</i><i>b</i>');
});
