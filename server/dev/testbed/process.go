package testbed

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"syscall"
	"time"
)

const (
	startTimeout = time.Minute
	pollInterval = 50 * time.Millisecond
)

// Process is a child process that can be stopped and started again. It logs to a file.
type Process struct {
	name       string
	arguments  []string
	env        []string
	credential *syscall.Credential
	logPath    string
	checkReady func(context.Context) error

	command *exec.Cmd
	exited  chan struct{}
}

// Start launches the process and waits until it is ready.
func (p *Process) Start(ctx context.Context) error {
	logFile, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()

	// Stop ends the process, in an order that cancelling ctx would not keep.
	command := exec.CommandContext(context.WithoutCancel(ctx), p.name, p.arguments...)
	command.Env, command.Dir = p.env, os.TempDir()
	command.Stdout, command.Stderr = logFile, logFile
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	if err := command.Start(); err != nil {
		return err
	}
	exited := make(chan struct{})
	p.command, p.exited = command, exited
	go func() {
		_ = command.Wait()
		close(exited)
	}()

	if err := WaitUntil(ctx, startTimeout, p.CheckReady); err != nil {
		return fmt.Errorf("start %s (log: %s): %w", p.name, p.logPath, err)
	}
	return nil
}

// CheckReady returns nil if the process is running and serves requests.
func (p *Process) CheckReady(ctx context.Context) error {
	select {
	case <-p.exited:
		return fmt.Errorf("%s has exited", p.name)
	default:
		return p.checkReady(ctx)
	}
}

// Stop sends signal and waits for the process to exit.
func (p *Process) Stop(signal syscall.Signal) {
	if p.command != nil {
		_ = p.command.Process.Signal(signal)
		<-p.exited
	}
}

// PID returns the ID of the running process.
func (p *Process) PID() int {
	return p.command.Process.Pid
}

// WaitUntil calls check until it returns nil, and returns its last error after timeout.
func WaitUntil(ctx context.Context, timeout time.Duration, check func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for {
		err := check(ctx)
		if err == nil {
			return nil
		}
		if sleepErr := Sleep(ctx, pollInterval); sleepErr != nil {
			return errors.Join(sleepErr, err)
		}
	}
}

// Sleep waits for duration, or returns the error of ctx if it ends first.
func Sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(duration):
		return nil
	}
}

// findFreeAddress returns a loopback address on which nothing listens.
func findFreeAddress(ctx context.Context) (*net.TCPAddr, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	return listener.Addr().(*net.TCPAddr), listener.Close()
}
