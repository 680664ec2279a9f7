// Directory operations for file stores that keep a flat map from path to content.

function getDirectoryPrefix(directoryPath: string): string {
  return directoryPath === '' || directoryPath.endsWith('/') ? directoryPath : `${directoryPath}/`;
}

export function getDescendantPaths(filePaths: string[], directoryPath: string): string[] {
  const prefix = getDirectoryPrefix(directoryPath);
  return filePaths.filter((filePath) => filePath.startsWith(prefix));
}

export function getEntryNames(filePaths: string[], directoryPath: string): string[] {
  const prefixLength = getDirectoryPrefix(directoryPath).length;
  const entryNames = getDescendantPaths(filePaths, directoryPath).flatMap((filePath) =>
    filePath.slice(prefixLength).split('/', 1),
  );
  return [...new Set(entryNames)];
}
