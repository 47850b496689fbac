// Jest runs ES modules as CommonJS, where the PDF libraries need `import.meta.url` supplied.
module.exports = () => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import')
        path.replaceWithSourceString(
          "({ url: require('node:url').pathToFileURL(__filename).href })",
        );
    },
  },
});
