export * from './supplementBuilders';
export * from './userDataBuilders';
