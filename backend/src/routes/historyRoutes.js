import { Router } from 'express';

export const historyRoutes = Router();
