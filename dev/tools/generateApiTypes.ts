import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import ts from 'typescript';

async function main(): Promise<void> {
  const nodes = await generateTypes(pathToFileURL('server/openapi.json'), {
    defaultNonNullable: false,
    transform: (schema) =>
      schema.format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
  });
  writeFileSync('lib/api/schema.generated.ts', COMMENT_HEADER + astToString(nodes));
}

void main();
