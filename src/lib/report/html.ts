const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is already escaped. Only the `html` tag creates it. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };
export type Content = Markup | string | false | null | undefined | Content[];

function renderContent(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return content ? content.replace(/[&<>"']/g, (character) => ENTITIES[character]!) : '';
}

/** A template tag that escapes every interpolated string and omits absent values. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + renderContent(values[index])).join(''),
  );
}
