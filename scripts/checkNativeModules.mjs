// Compares each Kotlin module with the Java class that codegen generates from
// its TypeScript spec. Kotlin's compiler would need the Android SDK to do this.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {createRequire} from 'node:module';
import os from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const KOTLIN_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src');

const KOTLIN_TYPE_BY_JAVA_TYPE = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

// Declared by BaseJavaModule and LifecycleEventListener, not by a spec.
const LIFECYCLE_SIGNATURES = [
  'initialize(): Unit',
  'invalidate(): Unit',
  'onHostDestroy(): Unit',
  'onHostPause(): Unit',
  'onHostResume(): Unit',
];

// Resolves codegen through react-native, which pins its version.
const reactNativeRequire = createRequire(
  createRequire(import.meta.url).resolve('react-native/package.json'),
);

function runCodegenScript(scriptPath, args) {
  execFileSync(
    process.execPath,
    [reactNativeRequire.resolve(scriptPath), '--platform', 'android', ...args],
    {cwd: ROOT_DIRECTORY, stdio: 'inherit'},
  );
}

function readSourceFiles(directory, extension) {
  return fs
    .readdirSync(directory, {recursive: true})
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => ({
      name: path.basename(filePath, extension),
      source: fs.readFileSync(path.join(directory, filePath), 'utf8'),
    }));
}

function generateSpecs() {
  const {codegenConfig} = JSON.parse(
    fs.readFileSync(path.join(ROOT_DIRECTORY, 'package.json'), 'utf8'),
  );
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  try {
    runCodegenScript(
      '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      [schemaPath, codegenConfig.jsSrcsDir],
    );
    runCodegenScript('./scripts/generate-specs-cli.js', [
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
    return readSourceFiles(outputDirectory, '.java');
  } finally {
    fs.rmSync(outputDirectory, {recursive: true});
  }
}

function splitParameters(parameterList) {
  return parameterList
    .split(',')
    .map(parameter => parameter.trim())
    .filter(parameter => parameter !== '');
}

function convertJavaType(javaType) {
  const typeName = javaType.replace('@Nullable ', '');
  const nullability = typeName === javaType ? '' : '?';
  return (KOTLIN_TYPE_BY_JAVA_TYPE[typeName] ?? typeName) + nullability;
}

/** Returns signatures in the form `name(Type, Type): Type`, with Kotlin types. */
function parseAbstractMethods(javaSource) {
  const matches = javaSource.matchAll(/public abstract (.+) (\w+)\((.*)\);/g);
  return [...matches].map(([, returnType, name, parameterList]) => {
    const parameterTypes = splitParameters(parameterList).map(parameter =>
      convertJavaType(parameter.replace(/ \w+$/, '')),
    );
    return `${name}(${parameterTypes.join(', ')}): ${convertJavaType(returnType)}`;
  });
}

/** An override with no declared return type counts as returning `Unit`. */
function parseOverrides(kotlinSource) {
  const matches = kotlinSource.matchAll(
    /^ {4}override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/gm,
  );
  return [...matches].map(([, name, parameterList, returnType = 'Unit']) => {
    const parameterTypes = splitParameters(parameterList).map(parameter =>
      parameter.replace(/^\w+: /, ''),
    );
    return `${name}(${parameterTypes.join(', ')}): ${returnType}`;
  });
}

function findErrors(spec, kotlinFiles) {
  const modules = kotlinFiles.filter(({source}) =>
    source.includes(` ${spec.name}(`),
  );
  if (modules.length !== 1) {
    return [`${spec.name} must have 1 subclass, found ${modules.length}`];
  }
  const [{name, source}] = modules;
  const abstractMethods = parseAbstractMethods(spec.source);
  const overrides = parseOverrides(source).filter(
    signature => !LIFECYCLE_SIGNATURES.includes(signature),
  );
  const errors = [
    ...abstractMethods
      .filter(signature => !overrides.includes(signature))
      .map(signature => `${name} does not override ${signature}`),
    ...overrides
      .filter(signature => !abstractMethods.includes(signature))
      .map(signature => `${name} overrides undeclared ${signature}`),
  ];
  const registration = `${spec.name}.NAME to ::${name}`;
  if (!kotlinFiles.some(file => file.source.includes(registration))) {
    errors.push(`${name} is missing from moduleFactories`);
  }
  return errors;
}

const specs = generateSpecs();
const kotlinFiles = readSourceFiles(KOTLIN_DIRECTORY, '.kt');
const errors =
  specs.length === 0
    ? ['Codegen generated no specs']
    : specs.flatMap(spec => findErrors(spec, kotlinFiles));

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`${specs.length} Kotlin modules match their specs`);
}
