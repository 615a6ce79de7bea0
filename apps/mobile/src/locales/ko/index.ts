export * from '../en';
