export class PermissionDeniedError extends Error {
  constructor(permission: 'notifications' | 'calendar') {
    super(`The user has not granted permission=${permission}`);
    this.name = 'PermissionDeniedError';
  }
}
