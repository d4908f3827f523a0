import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

const ROOT = join(__dirname, '../../..');
const STYLED_FOLDERS = ['app', 'components', 'hooks', 'screens'];

const familyOf = (className: string) => /^-?[a-z]+[-:]/.exec(className)?.[0];

/**
 * Every class that the phones' source names: each word in a `className`, and, since classes are also
 * kept in tables, any other word that starts like one of the `known` ones (`bg-`, `text-`).
 */
export function sourceClasses(known: readonly string[]): string[] {
  const families = new Set(known.flatMap((className) => familyOf(className) ?? []));
  const classes = new Set<string>();

  function visit(node: ts.Node) {
    if (ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node)) {
      for (const word of node.text.match(/\S+/g) ?? []) {
        if (isInClassName(node) || families.has(familyOf(word)!)) classes.add(word);
      }
    }
    ts.forEachChild(node, visit);
  }

  for (const file of phoneFiles()) {
    visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest, true));
  }
  return [...classes].filter((className) => !className.startsWith('web:'));
}

function phoneFiles(): string[] {
  return STYLED_FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((name) => /(?<!\.web)\.tsx$/.test(name))
      .map((name) => join(ROOT, folder, name)),
  );
}

/** Text that is only compared with something, as in `kind === 'radio'`, does not count. */
function isInClassName(text: ts.Node): boolean {
  const isCompared = ts.isBinaryExpression(text.parent) && /==|!=/.test(text.parent.operatorToken.getText());
  return !isCompared && ts.findAncestor(text, ts.isJsxAttribute)?.name.getText() === 'className';
}
