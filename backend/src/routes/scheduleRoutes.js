import { Router } from 'express';

export const scheduleRoutes = Router();
