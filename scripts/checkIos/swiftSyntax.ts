import assert from 'node:assert/strict';

import { Language, Parser, type Node } from 'web-tree-sitter';

const GRAMMAR_PATH = require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm');

let languagePromise: Promise<Language> | undefined;

function findErrorNode(node: Node): Node {
  const child = node.children.find((candidate) => candidate.hasError);
  return child ? findErrorNode(child) : node;
}

/** Throws with the position of the first syntax error in `source`. */
export async function checkSwiftSyntax(source: string, fileName: string): Promise<void> {
  languagePromise ??= Parser.init().then(() => Language.load(GRAMMAR_PATH));
  const language = await languagePromise;
  const tree = new Parser().setLanguage(language).parse(source);
  assert.ok(tree, `The parser returned no tree for ${fileName}`);
  const { row, column } = findErrorNode(tree.rootNode).startPosition;
  assert.ok(!tree.rootNode.hasError, `Swift syntax error at ${fileName}:${row + 1}:${column + 1}`);
}
