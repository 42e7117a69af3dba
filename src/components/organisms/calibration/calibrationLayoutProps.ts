import type { ReactNode } from 'react'
import type { CalibrationState } from '@/hooks/calibration/useCalibration'

export interface CalibrationLayoutProps {
    calibration: CalibrationState
    menu: ReactNode
}
