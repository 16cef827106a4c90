// Today's API still has all that release 721e019 published, and demands no more.
// The fixture is its docs/openapi.json, without descriptions and limits.

import { expect, test } from 'vitest';
import { openApiJson } from '../../../../dev/openapi/document';
import releasedDocument from './fixtures/openapi.json';

interface RouteOutline {
  /** Such as `body.role:string`, `body.role=rider` and `200.items[].id:string`. */
  has: string[];
  /** The inputs that a call can't leave out. */
  requires: string[];
}

function outlineApi({ paths, components }) {
  /** A required field ends in `!`. */
  function factsOf(schema, path: string): string[] {
    if (schema.$ref)
      return factsOf(components.schemas[schema.$ref.split('/').at(-1)], path);
    const choices = (schema.oneOf ?? schema.anyOf ?? []).map(choice =>
      factsOf(choice, path)
    );
    const holdsForUnion = (fact: string) =>
      !fact.endsWith('!') || choices.every(facts => facts.includes(fact));
    return [
      ...[schema.type ?? []].flat().map(type => `${path}:${type}`),
      ...(schema.enum ?? []).map(value => `${path}=${value}`),
      ...(schema.required ?? []).map(name => `${path}.${name}!`),
      ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) =>
        factsOf(field, `${path}.${name}`)
      ),
      ...(schema.items ? factsOf(schema.items, `${path}[]`) : []),
      ...(schema.allOf ?? []).flatMap(part => factsOf(part, path)),
      ...choices.flat().filter(holdsForUnion),
    ];
  }

  const contentFacts = ({ content = {}, required = false }, path: string) => [
    path,
    ...(required ? [`${path}!`] : []),
    ...Object.values(content).flatMap(({ schema }) => factsOf(schema, path)),
  ];

  function outlineRoute({ parameters = [], requestBody, responses }) {
    const inputs = [
      ...parameters.flatMap(({ name, in: place, schema, required }) => [
        ...(required ? [`${place}.${name}!`] : []),
        ...factsOf(schema, `${place}.${name}`),
      ]),
      ...(requestBody ? contentFacts(requestBody, 'body') : []),
    ];
    const outputs = Object.entries(responses).flatMap(([status, response]) =>
      contentFacts(response, status)
    );
    const isRequirement = (fact: string) => fact.endsWith('!');
    return {
      has: [...new Set([...inputs, ...outputs])].filter(
        fact => !isRequirement(fact)
      ),
      requires: [...new Set(inputs)]
        .filter(isRequirement)
        .map(fact => fact.slice(0, -1)),
    };
  }

  const outline: Record<string, RouteOutline> = {};
  for (const [path, methods] of Object.entries(paths))
    for (const [method, route] of Object.entries(methods))
      outline[`${method.toUpperCase()} ${path}`] = outlineRoute(route);
  return outline;
}

const today = outlineApi(JSON.parse(openApiJson()));

test.each(Object.entries(outlineApi(releasedDocument)))(
  '%s',
  (route, released) => {
    expect(today[route], 'The route is gone').toBeDefined();
    const { has, requires } = today[route];
    expect(
      released.has.filter(fact => !has.includes(fact)),
      'Gone'
    ).toEqual([]);

    // An old client never sends a new object, so its fields may be required.
    const isInNewObject = (input: string) => {
      const parent = input.replace(/\.[^.]+$/, '');
      return parent.includes('.') && !released.has.includes(`${parent}:object`);
    };
    expect(
      requires.filter(
        input => !released.requires.includes(input) && !isInNewObject(input)
      ),
      'Newly required'
    ).toEqual([]);
  }
);
