<?xml version="1.0" encoding="utf-8"?>
<!-- HTTPS only. A shop's own server may use a certificate authority that the owner installed. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
