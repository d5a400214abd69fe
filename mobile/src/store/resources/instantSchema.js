import { string } from 'yup';

export const instantSchema = string().datetime({ allowOffset: true });
