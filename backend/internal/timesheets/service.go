// Package timesheets totals attendance for payroll.
package timesheets

// Service implements the operations tagged `timesheets`.
type Service struct{}
