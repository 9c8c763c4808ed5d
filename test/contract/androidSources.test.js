import { parseSync, traverse } from '@babel/core';
import fs from 'node:fs';
import path from 'node:path';
import appJson from '../../app.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_DIRECTORY = 'android/app/src/main';

function readSources(directory, extension) {
  const absoluteDirectory = path.join(PROJECT_DIRECTORY, directory);
  return fs
    .readdirSync(absoluteDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => fs.readFileSync(path.join(absoluteDirectory, fileName), 'utf8'));
}

const kotlinSources = readSources(ANDROID_DIRECTORY, '.kt');
const apiSources = readSources('src/api', '.js');

function sortUnique(values) {
  return [...new Set(values)].sort();
}

/** Returns the distinct values of the first capture group of `pattern`. */
function findCaptures(sources, pattern) {
  return sortUnique(sources.flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1])));
}

/** Returns "Module.method/argumentCount" for each @ReactMethod. React Native supplies the Promise argument. */
function listKotlinMethods(source) {
  const moduleName = source.match(/const val NAME = "(\w+)"/)?.[1];
  return [...source.matchAll(/@ReactMethod\s+fun (\w+)\(([^)]*)\)/g)].map(([, methodName, parameters]) => {
    const argumentCount = (parameters.match(/: (?!Promise)/g) ?? []).length;
    return `${moduleName}.${methodName}/${argumentCount}`;
  });
}

/** Returns "Module.method/argumentCount" for each call of a native module. */
function listNativeCalls(source) {
  const calls = [];
  traverse(parseSync(source, { configFile: false, babelrc: false }), {
    CallExpression({ node: { callee, arguments: args } }) {
      if (callee.object?.name?.startsWith('Rebutton')) {
        calls.push(`${callee.object.name}.${callee.property.name}/${args.length}`);
      }
    },
  });
  return calls;
}

test('src/api calls exactly the Kotlin methods, with their argument counts', () => {
  const kotlinMethods = sortUnique(kotlinSources.flatMap(listKotlinMethods));

  expect(kotlinMethods).toContain('RebuttonConfig.save/1');
  expect(sortUnique(apiSources.flatMap(listNativeCalls))).toEqual(kotlinMethods);
});

test('android/app names no field or event for JavaScript, because only the engine is compiled and tested', () => {
  const untestedPayload = /(emitDeviceEvent\(".*|makeNativeMap\((?!\w+Payload\().*|createMap\(.*|JSONObject\(.*)/g;

  expect(findCaptures(kotlinSources, untestedPayload)).toEqual([]);
});

test('src/api handles every rejection code that Kotlin uses', () => {
  const kotlinCodes = findCaptures(kotlinSources, /RejectionException\("(\w+)"\)/g);

  expect(kotlinCodes).toContain('canceled');
  expect(findCaptures(apiSources, /'(\w+)'/g)).toEqual(expect.arrayContaining(kotlinCodes));
});

test('the React package registers every module', () => {
  const moduleClasses = findCaptures(kotlinSources, /class (\w+)\(.*\) : RebuttonModule\(/g);

  expect(moduleClasses).toContain('ConfigModule');
  expect(findCaptures(kotlinSources, /(\w+)\.NAME to ::\1/g)).toEqual(moduleClasses);
});

test('no Kotlin method has an expression body, whose return type React Native would reject', () => {
  expect(findCaptures(kotlinSources, /@ReactMethod\s+fun (\w+)\([^)]*\)(?! \{)/g)).toEqual([]);
});

test('the activity renders the component that index.js registers', () => {
  expect(findCaptures(kotlinSources, /getMainComponentName\(\): String = "(\w+)"/g)).toEqual([appJson.name]);
});

test('the notification icon is an Android drawable', () => {
  const [iconName] = findCaptures(apiSources, /smallIcon: '(\w+)'/g);

  expect(fs.readdirSync(path.join(PROJECT_DIRECTORY, ANDROID_DIRECTORY, 'res/drawable'))).toContain(`${iconName}.xml`);
});
