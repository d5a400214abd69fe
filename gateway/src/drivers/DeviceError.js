/** `code` is DEVICE_UNREACHABLE or DEVICE_WRITE_FAILED, the reasons that a command reports. */
export class DeviceError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'DeviceError';
    this.code = code;
  }
}

export function createWriteError(message) {
  return new DeviceError('DEVICE_WRITE_FAILED', message);
}

/** Returns whether the device answered with a Modbus exception, which shows that the link works. */
export function isModbusException(error) {
  return error.cause?.modbusCode !== undefined;
}
