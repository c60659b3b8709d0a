package app

import (
	"dogear/server/internal/account"
	"dogear/server/internal/api"
)

func (a *App) wireAccounts(dependencies *api.Dependencies) error {
	dependencies.Accounts = account.NewService(a.db)
	return nil
}
