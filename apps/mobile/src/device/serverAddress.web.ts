export const serverAddress = location.origin;

export const allowsPlainHttp = ['localhost', '127.0.0.1', '[::1]'].includes(location.hostname);
