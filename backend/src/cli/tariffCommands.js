export function addTariffCommands(_program) {}
