package app

import (
	"time"

	"dogear/server/internal/account"
	"dogear/server/internal/api"
	"dogear/server/internal/jobs"
	"dogear/server/internal/mail"
	"dogear/server/internal/moderation"
	"dogear/server/internal/pages"
)

func (a *App) wireAccounts(dependencies *api.Dependencies) error {
	mailer, err := mail.NewSender(a.config.SMTPURL, a.config.MailFrom, a.config.SupportEmail)
	if err != nil {
		return err
	}
	accounts := account.NewService(a.db, a.config, dependencies.Sessions, mailer)
	jobs.HandleExpiring(a.jobs, account.SendMailJob, jobs.Urgent, accounts.SendMail)
	jobs.HandlePeriodic(a.jobs, account.CleanupJob, time.Hour, accounts.DeleteExpired)

	dependencies.Accounts = accounts
	dependencies.Moderation = moderation.NewService(a.db)
	dependencies.Pages, err = pages.NewSite(a.config, a.options.AppLinkPrefix, accounts)
	return err
}
