/** HTML in which every interpolated value is text, unless it was itself made by `html`. */
import escapeHtml from "escape-html";

export class Markup {
  constructor(readonly source: string) {}
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(render).join("");
  return content === false || content == null ? "" : escapeHtml(String(content));
}

export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(literals.map((literal, index) => literal + render(values[index])).join(""));
}

/** The first column names a row. The next `figureColumns` are set flush right. */
export function table(
  heading: Content[] | null,
  rows: Content[][],
  figureColumns = Infinity,
): Markup {
  const kind = (column: number): string => (column > 0 && column <= figureColumns ? "number" : "");
  const head = heading?.map((text, column) => html`<th class="${kind(column)}">${text}</th>`);
  const body = rows.map(
    (row) =>
      html`<tr>
        ${row.map((cell, column) => html`<td class="${kind(column)}">${cell}</td>`)}
      </tr>`,
  );
  return html`<div class="scroll">
    <table>
      ${
        head &&
        html`<thead>
          <tr>
            ${head}
          </tr>
        </thead>`
      }
      <tbody>
        ${body}
      </tbody>
    </table>
  </div>`;
}

/** A titled part that is kept on one page. Nothing, if it has no content. */
export const block = (title: Content, ...content: Content[]): Content =>
  render(content) !== "" &&
  html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;

export const sideBySide = (...parts: Content[]): Content => {
  const present = parts.filter((part) => render(part) !== "");
  return (
    present.length > 0 &&
    html`<div class="pair">${present.map((part) => html`<div>${part}</div>`)}</div>`
  );
};

export const note = (text: Content): Content =>
  render(text) !== "" && html`<p class="note">${text}</p>`;
