import path from 'node:path';
import ts from 'typescript';
import { APP } from './paths';

export interface UsedKeys {
  /** Every string in the app's code, which includes each key that is written out. */
  strings: Set<string>;
  /** What the code builds from a union, as `errors.${code}` does from every error code. */
  built: Set<string>;
  /** The starts of keys whose ending is any string. */
  openEnded: Set<string>;
}

function appProgram(): ts.Program {
  const { config } = ts.readConfigFile(path.join(APP, 'tsconfig.json'), (file) => ts.sys.readFile(file)) as {
    config: unknown;
  };
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, APP);
  return ts.createProgram(fileNames, options);
}

/** Asks the type checker which keys of these areas the app can ask for. */
export function findUsedKeys(areas: Set<string>): UsedKeys {
  const program = appProgram();
  const checker = program.getTypeChecker();
  const used: UsedKeys = { strings: new Set(), built: new Set(), openEnded: new Set() };

  function valuesOf(expression: ts.Expression): string[] | undefined {
    const type = checker.getTypeAtLocation(expression);
    const options = type.isUnion() ? type.types : [type];
    return options.every((option) => option.isStringLiteral())
      ? options.map(({ value }) => value)
      : undefined;
  }

  function expand({ head, templateSpans }: ts.TemplateExpression): void {
    let keys = [head.text];
    for (const { expression, literal } of templateSpans) {
      const values = valuesOf(expression);
      if (!values) return keys.forEach((start) => used.openEnded.add(start));
      keys = keys.flatMap((start) => values.map((value) => start + value + literal.text));
    }
    keys.forEach((key) => used.built.add(key));
  }

  function visit(node: ts.Node): void {
    if (ts.isStringLiteralLike(node)) used.strings.add(node.text);
    if (ts.isTemplateExpression(node) && areas.has(/^(\w+)\./.exec(node.head.text)?.[1] ?? '')) expand(node);
    node.forEachChild(visit);
  }

  for (const file of program.getRootFileNames()) program.getSourceFile(file)?.forEachChild(visit);
  return used;
}
