<resources>
    <string name="app_name">Store Warehouse</string>
</resources>
