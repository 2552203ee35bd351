#!/usr/bin/perl
# A small SMSC on Net::SMPP and Perl's own GSM and UTF-16 codecs, so that no byte is read or written
# by the code under test. It takes orders on stdin and reports on stdout, one JSON object a line.
use strict;
use warnings;
use Encode qw(decode encode);
use IO::Select;
use JSON::PP;
use Net::SMPP;

$| = 1;
$SIG{PIPE} = 'IGNORE';
my $json = JSON::PP->new->utf8;
my $listener = Net::SMPP->new_listen('127.0.0.1', port => 0, async => 1) or die "listen: $!";
my $watched = IO::Select->new(\*STDIN, $listener);
my ($bound, $silent, @script);
my ($input, $next_id, $reference) = ('', 0xA0, 0);

sub report { print $json->encode({@_}), "\n" }

sub hang_up {
    my ($client) = @_;
    $watched->remove($client);
    undef $bound if $bound && $bound == $client;
    $client->close;
    report(event => 'closed');
}

sub receipt {
    my %order = @_;
    $bound->deliver_sm(async => 1, esm_class => 0x04, source_addr => '', destination_addr => '',
        short_message => "id:$order{id} sub:001 dlvrd:001 submit date:2701060900 "
            . "done date:2701060901 stat:$order{stat} err:000 text:");
}

# Splits by bytes, as some phones do, so an emoji can straddle two parts.
sub send_text {
    my %order = @_;
    my $gsm = eval { encode('gsm0338', $order{text}, Encode::FB_CROAK | Encode::LEAVE_SRC) };
    my $bytes = $gsm // encode('UTF-16BE', $order{text});
    my ($whole, $size) = defined $gsm ? (160, 153) : (140, 134);
    my @envelope = (async => 1, source_addr => $order{from}, source_addr_ton => $order{ton} // 1,
        destination_addr => $order{to}, dest_addr_ton => 1, data_coding => defined $gsm ? 0 : 8);
    my $style = $order{style} // 'header';
    return $bound->deliver_sm(@envelope, short_message => '', message_payload => $bytes)
        if $style eq 'payload';
    return $bound->deliver_sm(@envelope, short_message => $bytes) if length $bytes <= $whole;

    my @parts = unpack "(a$size)*", $bytes;
    my $join = $order{reference} // ++$reference;
    for my $position (@{ $order{positions} // [1 .. @parts] }) {
        my $part = $parts[$position - 1];
        $bound->deliver_sm(@envelope, $style eq 'sar'
            ? (short_message => $part, sar_msg_ref_num => pack('n', $join),
                sar_total_segments => chr @parts, sar_segment_seqnum => chr $position)
            : (esm_class => 0x40,
                short_message => pack('C6', 5, 0, 3, $join, scalar @parts, $position) . $part));
    }
}

sub take_submit {
    my ($client, $pdu) = @_;
    my $step = shift @script // 'accept';
    my $bytes = $pdu->{short_message};
    my @header = $pdu->{esm_class} & 0x40 ? unpack 'C6', substr($bytes, 0, 6, '') : ();
    my $id = sprintf '%08X', $next_id++;
    report(event => 'submit', step => $step, id => $id, header => \@header,
        from => $pdu->{source_addr}, to => $pdu->{destination_addr},
        wantsReceipt => $pdu->{registered_delivery},
        text => decode($pdu->{data_coding} == 8 ? 'UTF-16BE' : 'gsm0338', $bytes));
    return hang_up($client) if $step eq 'cut';
    return if $step eq 'ignore';
    receipt(id => $id, stat => 'DELIVRD') if $step eq 'receipt_first';
    $client->submit_sm_resp(seq => $pdu->{seq}, message_id => $id,
        status => $step =~ /^0x/ ? hex $step : 0);
}

sub take_pdu {
    my ($client) = @_;
    my $pdu = $client->read_pdu or return hang_up($client);
    my $command = Net::SMPP::pdu_tab->{ $pdu->{cmd} }{cmd};
    return take_submit($client, $pdu) if $command eq 'submit_sm';
    if ($command eq 'bind_transceiver') {
        my $known = $pdu->{system_id} eq 'agency' && $pdu->{password} eq 'p@ss';
        ($bound, $silent) = ($client, 0) if $known;
        $client->bind_transceiver_resp(seq => $pdu->{seq}, system_id => 'smsc',
            status => $known ? 0 : 0x0E);
    }
    $client->enquire_link_resp(seq => $pdu->{seq}) if $command eq 'enquire_link' && !$silent;
    $client->unbind_resp(seq => $pdu->{seq}) if $command eq 'unbind';
    report(event => $command, status => $pdu->{status}, version => $pdu->{interface_version});
}

my %orders = (
    text => \&send_text,
    receipt => \&receipt,
    script => sub { my %order = @_; @script = @{ $order{steps} } },
    cut => sub { hang_up($bound) },
    fall_silent => sub { $silent = 1 },
    enquire => sub { $bound->enquire_link(async => 1) },
    unbind => sub { $bound->unbind(async => 1) },
    garbage => sub { $bound->syswrite("\xff" x 32) },
);

sub take_orders {
    sysread(STDIN, $input, 65536, length $input) or exit;
    while ($input =~ s/^(.*)\n//) {
        my $order = $json->decode($1);
        $orders{ $order->{do} }->(%$order);
        report(event => 'done');
    }
}

report(event => 'listening', port => $listener->sockport);
while (my @ready = $watched->can_read) {
    for my $handle (@ready) {
        if ($handle == \*STDIN) { take_orders() }
        elsif ($handle == $listener) { $watched->add($listener->accept) }
        elsif ($handle->opened) { take_pdu($handle) }
    }
}
