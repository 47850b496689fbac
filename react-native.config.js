// No `assets`: both native projects read assets/fonts in place, and linking would add copies.
module.exports = {
  project: { ios: { automaticPodsInstallation: true } },
};
