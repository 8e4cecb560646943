const TESTS = '__tests__';

/** Nothing under `from`, tests aside, may import from `to`. */
const never = (from, to, except) => ({
  name: 'layers',
  severity: 'error',
  from: { path: `^(${from})`, pathNot: TESTS },
  to: { path: `^(${to})`, ...(except && { pathNot: except }) },
});
const app = (folders) => `frontend/src/(${folders})/`;

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    never('(frontend|backend|pack|core|schemas)/', '(dev|test|e2e|bench)/'),
    never('frontend/', '(backend|pack)/'),
    never('backend/', '(frontend|pack)/'),
    never('pack/', '(frontend|backend)/'),
    never('(core|schemas)/', '(frontend|backend|pack)/|node_modules/(@types/)?@?(react|expo)'),
    never('schemas/', 'core/'),
    never('frontend/src/(?!services/native/)|dev/', app('services/native')),
    never(app('screens|tools|hooks|state|services|components|theme'), app('navigation')),
    never(app('hooks|state|services|components|theme'), app('screens|tools')),
    never(app('state|services|components|theme'), app('hooks')),
    never(app('services|components|theme'), app('state')),
    never(app('state|theme'), app('components')),
    never(app('components|theme'), app('services')),
    {
      name: 'no-node-on-phones',
      severity: 'error',
      from: { path: '^(core|schemas|frontend/src)/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev/public|[a-z]+/dist|frontend/(android|ios))/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
