export function addTemperatureCommands(_program) {}
