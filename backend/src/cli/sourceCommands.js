export function addSourceCommands(_program) {}
