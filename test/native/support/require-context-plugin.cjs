const { dirname, resolve } = require('node:path');

/** Compiles Metro's `require.context(directory)`, which Jest lacks, to expo-router's equivalent. */
module.exports = function createRequireContextPlugin({ template, types }) {
  const buildCall = template.expression(
    "require('expo-router/testing-library').getMockContext(%%directory%%)",
  );
  return {
    visitor: {
      CallExpression(call, { filename }) {
        const isProjectFile = !filename.includes('node_modules');
        if (isProjectFile && call.get('callee').matchesPattern('require.context')) {
          const directory = resolve(dirname(filename), call.node.arguments[0].value);
          call.replaceWith(buildCall({ directory: types.stringLiteral(directory) }));
        }
      },
    },
  };
};
