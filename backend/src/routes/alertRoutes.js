import { Router } from 'express';

export const alertRoutes = Router();
