const TESTS = '\\.(test|spec)\\.tsx?$|/(testing|__mocks__)/';

export default {
  forbidden: [
    {
      name: 'no-cycles',
      comment: 'Imports run one way. Move what both files need into a third.',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'meet-through-contract',
      comment: 'The app, the server and the connector share only the contract.',
      severity: 'error',
      from: { path: '^(app|server|connector|contract)/', pathNot: TESTS },
      to: { path: '^(app|server|connector|scripts|bench|e2e)/', pathNot: '^$1/' },
    },
    {
      name: 'chat-knows-no-runs',
      comment: 'Messages, tasks and channels offer hooks; the composition root wires runs to them.',
      severity: 'error',
      from: { path: '^server/src/(messages|tasks|channels)/', pathNot: TESTS },
      to: { path: '^server/src/runs/' },
    },
    {
      name: 'own-imports-resolve',
      comment: 'An import that cannot be followed would slip past the other rules.',
      severity: 'error',
      from: { pathNot: '^scripts/bootstrap' },
      to: { couldNotResolve: true, path: '^(\\.|@/|@aiteam/)' },
    },
    {
      name: 'no-test-code-in-source',
      severity: 'error',
      from: { path: '^(app|server|connector|contract)/src/', pathNot: TESTS },
      to: { path: TESTS },
    },
  ],
  options: {
    exclude: '(^|/)(node_modules|dist|\\.[a-z]+)/|^(catalog|e2e/scratch|test-results)/',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
  },
};
