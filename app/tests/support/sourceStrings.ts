import path from 'node:path';
import ts from 'typescript';

const APP_DIRECTORY = path.resolve(__dirname, '../..');

/** Stands for a template substitution of type number. */
export const NUMBER_PLACEHOLDER = '<number>';

function listTypeValues(type: ts.Type): string[] {
  if (type.isUnion()) return type.types.flatMap(listTypeValues);
  if (type.isStringLiteral()) return [type.value];
  return type.flags & ts.TypeFlags.Number ? [NUMBER_PLACEHOLDER] : [];
}

function expandTemplate(template: ts.TemplateExpression, checker: ts.TypeChecker) {
  let strings = [template.head.text];
  for (const { expression, literal } of template.templateSpans) {
    const type = checker.getTypeAtLocation(expression);
    const values = listTypeValues(type.getConstraint() ?? type);
    strings = strings.flatMap((prefix) => values.map((value) => prefix + value + literal.text));
  }
  return strings;
}

/**
 * Returns the string literals of the app's source, and every value that the types of a template's
 * substitutions allow it to take.
 */
export function collectSourceStrings() {
  const { config } = ts.readConfigFile(path.join(APP_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, APP_DIRECTORY);
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const strings: string[] = [];

  function visitNode(node: ts.Node) {
    if (ts.isStringLiteralLike(node)) strings.push(node.text);
    if (ts.isTemplateExpression(node)) strings.push(...expandTemplate(node, checker));
    ts.forEachChild(node, visitNode);
  }

  program
    .getSourceFiles()
    .filter(({ fileName }) => fileNames.includes(fileName))
    .forEach(visitNode);
  return new Set(strings);
}
