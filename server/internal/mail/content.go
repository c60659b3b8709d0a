package mail

// Content is the fixed text of one kind of message.
type Content struct {
	Subject     string
	Heading     string
	Body        string
	ButtonLabel string
	Footnote    string
}

// The kinds of message.
var (
	Activation = Content{
		Subject:     "Activate your Dogear account",
		Heading:     "Welcome to Dogear",
		Body:        "One tap and you can buy and sell textbooks with students on your campus. Open this link on your phone.",
		ButtonLabel: "Activate my account",
		Footnote:    "The link works for 24 hours. If you didn't sign up, don't open it, and no account will be activated.",
	}
	SetPassword = Content{
		Subject:     "Set your password to activate Dogear",
		Heading:     "Choose your password",
		Body:        "This address was signed up more than once with different passwords, so none of them works. Set the one you want, and your account is ready.",
		ButtonLabel: "Set my password",
		Footnote:    "The link works once, for 24 hours. If you didn't sign up, you can ignore this e-mail.",
	}
	AccountExists = Content{
		Subject:     "You already have a Dogear account",
		Heading:     "You already have an account",
		Body:        "An account already exists for this address, so just open Dogear and sign in. If you forgot your password, you can reset it.",
		ButtonLabel: "Reset my password",
		Footnote:    "The link works once, for 1 hour. If this wasn't you, you can ignore this e-mail. Nothing has changed.",
	}
	PasswordReset = Content{
		Subject:     "Reset your Dogear password",
		Heading:     "Reset your password",
		Body:        "Open this link on your phone to choose a new password. You'll be signed out on all your devices.",
		ButtonLabel: "Choose a new password",
		Footnote:    "The link works once, for 1 hour. If you didn't ask for it, you can ignore this e-mail. Your password stays the same.",
	}
	Deletion = Content{
		Subject:     "Confirm deleting your Dogear account",
		Heading:     "Delete your account?",
		Body:        "We got a request to delete your Dogear account, with its listings and photos. The link opens a page where you can confirm.",
		ButtonLabel: "Review and delete",
		Footnote:    "The link works for 1 hour. If you didn't ask for it, you can ignore this e-mail. Nothing will be deleted.",
	}
)
