import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

import { PROJECT_DIRECTORY } from './project';
import { checkSwiftSyntax } from './swiftSyntax';

/** Each Swift module, the interface that it implements, and the methods written in TypeScript. */
const MODULES = [
  {
    swiftPath: 'modules/binder-cloud/ios/BinderCloudModule.swift',
    interfacePath: 'src/platform/cloud.ts',
    interfaceName: 'Cloud',
    excludedNames: ['onEvent'],
  },
  {
    swiftPath: 'modules/pdf-footer/ios/PdfFooterModule.swift',
    interfacePath: 'src/platform/ios/printer.ts',
    interfaceName: 'NativePdfFooter',
    excludedNames: [],
  },
  {
    swiftPath: 'modules/pdf-rasterizer/ios/PdfRasterizerModule.swift',
    interfacePath: 'src/platform/media.ts',
    interfaceName: 'Images',
    excludedNames: ['encodeJpeg'],
  },
  {
    swiftPath: 'modules/quick-actions/ios/QuickActionsModule.swift',
    interfacePath: 'src/platform/ios/quickActions.ts',
    interfaceName: 'NativeQuickActions',
    excludedNames: ['addListener'],
  },
];

function readSource(path: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

function findTypeDeclaration(path: string, name: string): ts.Node {
  const sourceFile = ts.createSourceFile(path, readSource(path), ts.ScriptTarget.Latest, true);
  const declaration = sourceFile.statements.find(
    (node) =>
      (ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node)) &&
      node.name.text === name,
  );
  assert.ok(declaration, `${path} does not declare ${name}`);
  return declaration;
}

function listMatches(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map((match) => match[1] ?? '').sort();
}

function checkFunctions(module: (typeof MODULES)[number]): void {
  const declaration = findTypeDeclaration(module.interfacePath, module.interfaceName);
  assert.ok(ts.isInterfaceDeclaration(declaration));
  const expectedParameterCounts = declaration.members
    .filter(ts.isMethodSignature)
    .map(({ name, parameters }) => [name.getText(), parameters.length] as const)
    .filter(([name]) => !module.excludedNames.includes(name));
  const functions = readSource(module.swiftPath).matchAll(/AsyncFunction\("(\w+)"\) \{ \((.*?)\)/g);
  const parameterCounts = [...functions].map(
    ([, name, parameters]) => [name, parameters?.match(/\w+: /g)?.length ?? 0] as const,
  );
  assert.deepEqual(new Map(parameterCounts), new Map(expectedParameterCounts));
}

function checkCloudNames(): void {
  const listUnionMembers = (name: string) =>
    listMatches(findTypeDeclaration('src/platform/cloud.ts', name).getText(), /'(\w+)'/g);
  assert.deepEqual(
    listMatches(readSource('modules/binder-cloud/ios/Results.swift'), /\.(\w+): "\1"/g),
    listUnionMembers('CloudErrorCode'),
  );
  assert.deepEqual(
    listMatches(readSource('modules/binder-cloud/ios/BinderCloudModule.swift'), /event: "(\w+)"/g),
    listUnionMembers('CloudEvent'),
  );
}

function checkSchema(): void {
  const schema = readSource('modules/binder-cloud/schema.ckdb');
  const source = readSource('modules/binder-cloud/ios/RecordCoding.swift');
  const readConstant = (name: string) => new RegExp(`let ${name} = "(\\w+)"`).exec(source)?.[1];
  assert.match(schema, new RegExp(`RECORD TYPE ${readConstant('binderRecordType')} \\(`));
  assert.match(schema, new RegExp(` ${readConstant('payloadKey')} +ENCRYPTED STRING`));
  assert.match(schema, new RegExp(` ${readConstant('assetKey')} +ASSET`));
  assert.match(schema, /RECORD TYPE "cloudkit\.share"/);
}

export async function checkSwift(): Promise<string> {
  const paths = globSync('modules/*/ios/*.swift', { cwd: PROJECT_DIRECTORY });
  for (const path of paths) await checkSwiftSyntax(readSource(path), path);
  MODULES.forEach(checkFunctions);
  checkCloudNames();
  checkSchema();
  return `${paths.length} Swift files parse and match the TypeScript interfaces`;
}
