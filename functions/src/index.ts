import { initializeApp } from 'firebase-admin/app';

export { createClass } from './createClass';
export { findClass } from './findClass';
export { joinClass } from './joinClass';
export { leaveClass } from './leaveClass';
export { revokeKickedStudent } from './revokeKickedStudent';
export { rotateJoinCode } from './rotateJoinCode';

initializeApp();
